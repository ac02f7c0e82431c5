"""Corrects the words of a query that found nothing, using the catalog's own vocabulary."""

from collections import Counter
from difflib import get_close_matches
from string import ascii_lowercase

from sqlalchemy.orm import Session

from lowtag.search.text import STOP_WORDS, WORD_PATTERN, normalize_text, split_words, stem_word
from lowtag.search.vocabulary import get_word_counts

MIN_CORRECTED_LENGTH = 3
MAX_CORRECTED_LENGTH = 20
MAX_CORRECTED_WORD_COUNT = 4
# A word that some title has is replaced only by a word that is this many times more common.
CORRECTION_RATIO = 50
# The first letter is rarely the mistyped one, so corrections that keep it count this many times.
FIRST_LETTER_WEIGHT = 10
MIN_DISTANT_WORD_LENGTH = 6
DISTANT_CANDIDATE_COUNT = 200
MIN_DISTANT_SIMILARITY = 0.75


def correct_spelling(session: Session, text: str, word_counts: Counter[str]) -> str | None:
    """Return `text` with its typos fixed, or None. `word_counts` covers the stems of `text`."""
    normalized_text = normalize_text(text)
    words = sorted(
        filter(is_correctable, dict.fromkeys(split_words(normalized_text))),
        key=lambda word: word_counts[stem_word(word)],
    )
    unknown_words = [word for word in words if not word_counts[stem_word(word)]]
    corrections = {
        word: correction
        for word in unknown_words[:MAX_CORRECTED_WORD_COUNT] or words[:1]
        if (correction := correct_word(session, word)) != word
    }
    if not corrections:
        return None
    corrected_text = WORD_PATTERN.sub(
        lambda match: corrections.get(match[0], match[0]), normalized_text
    )
    return " ".join(corrected_text.split())


def is_correctable(word: str) -> bool:
    """Part numbers are not: one changed character names another product."""
    letter_count = len(word.rstrip("0123456789"))
    return (
        word[:letter_count].isalpha()
        and MIN_CORRECTED_LENGTH <= letter_count <= MAX_CORRECTED_LENGTH
        and word not in STOP_WORDS
    )


def correct_word(session: Session, word: str) -> str:
    """Try one edit, then a missing space, then a similar word with the same first two letters."""
    edits = {edit: stem_word(edit) for edit in generate_edits(word)} if word.isalpha() else {}
    splits = [(word[:index], word[index:]) for index in range(2, len(word))]
    splits = [(left, right) for left, right in splits if len(right) > 1 or right.isdigit()]
    split_stems = [stem_word(part) for split in splits for part in split]
    counts = get_word_counts(session, {stem_word(word), *edits.values(), *split_stems})

    def score_edit(edit: str) -> tuple[int, bool]:
        weight = FIRST_LETTER_WEIGHT if edit[0] == word[0] else 1
        return counts[edits[edit]] * weight, edit == edits[edit]

    best_edit = max(sorted(edits), key=score_edit, default=word)
    typed_count = counts[stem_word(word)]
    if counts[stem_word(best_edit)] > CORRECTION_RATIO * typed_count:
        return best_edit
    if typed_count:
        return word

    def score_split(split: tuple[str, str]) -> int:
        return min(counts[stem_word(part)] for part in split)

    best_split = max(splits, key=score_split, default=None)
    if best_split is not None and score_split(best_split):
        return " ".join(best_split)
    return find_similar_word(session, word) or word


def generate_edits(word: str) -> set[str]:
    """Return the strings one deletion, swap, substitution or insertion away from `word`."""
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        for letter in ascii_lowercase:
            edits.add(head + letter + tail[1:])
            edits.add(head + letter + tail)
    return edits - {word}


def find_similar_word(session: Session, word: str) -> str | None:
    if len(word) < MIN_DISTANT_WORD_LENGTH or not word.isalpha():
        return None
    candidates = get_word_counts(session, [], word[:2], DISTANT_CANDIDATE_COUNT)
    matches = get_close_matches(stem_word(word), candidates, 1, MIN_DISTANT_SIMILARITY)
    return matches[0] if matches else None
