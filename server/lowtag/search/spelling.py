"""Corrects the words of a query, using the catalog's own vocabulary."""

from collections import Counter
from difflib import get_close_matches
from itertools import islice, product
from string import ascii_lowercase

from sqlalchemy.orm import Session

from lowtag.search.query import list_completions
from lowtag.search.text import STOP_WORDS, WORD_PATTERN, normalize_text, split_words, stem_word
from lowtag.search.vocabulary import PRODUCT_COUNT_KEY, get_word_counts

MIN_CORRECTED_LENGTH = 3
MAX_CORRECTED_LENGTH = 20
MAX_CORRECTED_WORD_COUNT = 4
# A word that some title has is replaced only by a word that is this many times more common.
CORRECTION_RATIO = 20
# An unfinished word is replaced only by a word this many times more common than its completions.
PREFIX_CORRECTION_RATIO = 100
MIN_CORRECTED_PREFIX_LENGTH = 4
# The first letter is rarely the mistyped one, so corrections that keep it count this many times.
FIRST_LETTER_WEIGHT = 10
# A shopper can omit or swap a letter in one way, but add or replace it in many. So a correction
# that undoes an omission or a swap counts this many times.
OMISSION_WEIGHT = 10
MAX_CORRECTION_COUNT = 3
MIN_DISTANT_WORD_LENGTH = 6
DISTANT_CANDIDATE_COUNT = 200
MIN_DISTANT_SIMILARITY = 0.75


def list_corrections(session: Session, text: str, word_counts: Counter[str]) -> list[str]:
    """Return `text` with its typos fixed, likeliest first. `word_counts` covers its stems."""
    normalized_text = normalize_text(text)
    words = sorted(
        filter(is_correctable, dict.fromkeys(split_words(normalized_text))),
        key=lambda word: word_counts[stem_word(word)],
    )
    unknown_words = [word for word in words if not word_counts[stem_word(word)]]
    corrections_by_word = {
        word: corrections
        for word in unknown_words[:MAX_CORRECTED_WORD_COUNT] or words[:1]
        if (corrections := list_word_corrections(session, word))
    }
    if not corrections_by_word:
        return []
    return [
        replace_words(normalized_text, dict(zip(corrections_by_word, choice, strict=True)))
        for choice in islice(product(*corrections_by_word.values()), MAX_CORRECTION_COUNT)
    ]


def correct_rare_prefix(session: Session, text: str, word_counts: Counter[str]) -> str | None:
    """Return `text` with a last word such as `blak` read as `black`, although it starts `blake`."""
    normalized_text = normalize_text(text)
    word = (split_words(normalized_text) or [""])[-1]
    stem = stem_word(word)
    if len(word) < MIN_CORRECTED_PREFIX_LENGTH or not word.isalpha() or word_counts[stem]:
        return None
    completion_count = sum(word_counts[item] for item in list_completions(stem, word_counts))
    min_count = PREFIX_CORRECTION_RATIO * completion_count
    if not is_correctable(word) or not 0 < min_count < word_counts[PRODUCT_COUNT_KEY]:
        return None
    edits = {edit: stem_word(edit) for edit in generate_edits(word)}
    corrections = rank_edits(word, edits, get_word_counts(session, edits.values()), min_count)
    return replace_words(normalized_text, {word: corrections[0]}) if corrections else None


def replace_words(text: str, replacements: dict[str, str]) -> str:
    return " ".join(WORD_PATTERN.sub(lambda word: replacements.get(word[0], word[0]), text).split())


def is_correctable(word: str) -> bool:
    """Part numbers are not: one changed character names another product."""
    letter_count = len(word.rstrip("0123456789"))
    return (
        word[:letter_count].isalpha()
        and MIN_CORRECTED_LENGTH <= letter_count <= MAX_CORRECTED_LENGTH
        and word not in STOP_WORDS
    )


def list_word_corrections(session: Session, word: str) -> list[str]:
    """Try one edit, then a missing space, then a similar word with the same first two letters."""
    edits = {edit: stem_word(edit) for edit in generate_edits(word)} if word.isalpha() else {}
    splits = [(word[:index], word[index:]) for index in range(2, len(word))]
    splits = [(left, right) for left, right in splits if len(right) > 1 or right.isdigit()]
    split_stems = [stem_word(part) for split in splits for part in split]
    counts = get_word_counts(session, {stem_word(word), *edits.values(), *split_stems})

    typed_count = counts[stem_word(word)]
    corrections = rank_edits(word, edits, counts, CORRECTION_RATIO * typed_count)
    if corrections or typed_count:
        return corrections

    def score_split(split: tuple[str, str]) -> int:
        return min(counts[stem_word(part)] for part in split)

    best_split = max(splits, key=score_split, default=None)
    if best_split is not None and score_split(best_split):
        return [" ".join(best_split)]
    return list_similar_words(session, word)


def rank_edits(word: str, edits: dict[str, str], counts: Counter[str], min_count: int) -> list[str]:
    """Return the edits whose stem over `min_count` products have, likeliest first."""
    known_edits = [edit for edit, stem in edits.items() if counts.get(stem, 0) > min_count]
    # Of the edits with one stem, the shortest is kept.
    known_edits.sort(key=lambda edit: (len(edit), edit), reverse=True)
    return sorted(
        {edits[edit]: edit for edit in known_edits}.values(),
        key=lambda edit: counts[edits[edit]] * weigh_edit(word, edit),
        reverse=True,
    )


def weigh_edit(word: str, edit: str) -> int:
    """Return how likely a shopper who means `edit` is to type `word`, relative to other edits."""
    weight = FIRST_LETTER_WEIGHT if edit[0] == word[0] else 1
    if len(edit) > len(word) or sorted(edit) == sorted(word):
        weight *= OMISSION_WEIGHT
    return weight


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


def list_similar_words(session: Session, word: str) -> list[str]:
    if len(word) < MIN_DISTANT_WORD_LENGTH or not word.isalpha():
        return []
    candidates = get_word_counts(session, [], word[:2], DISTANT_CANDIDATE_COUNT)
    return get_close_matches(stem_word(word), candidates, 1, MIN_DISTANT_SIMILARITY)
