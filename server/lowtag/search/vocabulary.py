"""How many products have each term. Planning, completion, spelling and partial matches read it."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.orm import Session

from lowtag.search.terms import CODE_PREFIX

MAX_COUNTED_PREFIX_LENGTH = 2

# Words hold no spaces, and the driver sends one joined string much faster than an array.
ADD_WORD_COUNTS = text("""
    INSERT INTO search_words AS existing (word, product_count)
    SELECT * FROM unnest(string_to_array(:words, ' '), string_to_array(:changes, ' ')::integer[])
    ON CONFLICT (word) DO UPDATE SET product_count = existing.product_count + excluded.product_count
""")

# The range holds the words that extend `prefix`: chr(1114111) is the last Unicode character.
SELECT_WORD_COUNTS = text("""
    (
        SELECT word, product_count FROM search_words
        WHERE word = ANY(string_to_array(:words, ' ')) AND product_count > 0
    ) UNION ALL (
        SELECT word, product_count FROM search_words
        WHERE word > :prefix AND word < :prefix || chr(1114111) AND product_count > 0
        ORDER BY product_count DESC, word
        LIMIT :completion_count
    )
""")


def build_prefix_key(prefix: str) -> str:
    """The key that counts the products with a term that starts with a short `prefix`."""
    return f"*{prefix}"


PRODUCT_COUNT_KEY = build_prefix_key("")


def list_counted_keys(words: Iterable[str], terms: Iterable[str]) -> set[str]:
    """Return the keys under which a document counts. Part numbers count only by their prefixes."""
    keys = {PRODUCT_COUNT_KEY, *words}
    for term in terms:
        if not term.startswith("_"):
            keys.update(
                (build_prefix_key(term[:1]), build_prefix_key(term[:MAX_COUNTED_PREFIX_LENGTH]))
            )
        elif not term.startswith(CODE_PREFIX):
            keys.add(term)
    return keys


def add_word_counts(session: Session, changes: Counter[str]) -> None:
    # In one order, concurrent transactions lock the rows without a deadlock.
    words = sorted(word for word, change in changes.items() if change)
    parameters = {
        "words": " ".join(words),
        "changes": " ".join(str(changes[word]) for word in words),
    }
    session.execute(ADD_WORD_COUNTS, parameters)


def get_word_counts(
    session: Session, words: Iterable[str], prefix: str = "", completion_count: int = 0
) -> Counter[str]:
    """Count `words`, and the `completion_count` most common words that extend `prefix`."""
    parameters = {"words": " ".join(words), "prefix": prefix, "completion_count": completion_count}
    return Counter(dict(session.connection().execute(SELECT_WORD_COUNTS, parameters).all()))
