"""How many products have each word. Completion, spelling and partial matches read it."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.orm import Session

# Merges each word's rows into one. SKIP LOCKED leaves alone the rows that another transaction
# is merging, and a later batch picks them up.
ADD_WORD_COUNTS = text("""
    WITH merged AS (
        DELETE FROM search_word_counts
        WHERE id = ANY(ARRAY(
            SELECT id FROM search_word_counts WHERE word = ANY(string_to_array(:words, ' '))
            FOR UPDATE SKIP LOCKED
        ))
        RETURNING word, product_count
    )
    INSERT INTO search_word_counts (word, product_count)
    SELECT word, sum(product_count)
    FROM (
        SELECT * FROM merged
        UNION ALL
        SELECT * FROM unnest(string_to_array(:words, ' '), CAST(:changes AS integer[]))
    ) AS shares
    GROUP BY word
    HAVING sum(product_count) <> 0
""")

SELECT_WORD_COUNTS = text("""
    (
        SELECT word, sum(product_count) FROM search_word_counts
        WHERE word = ANY(string_to_array(:words, ' '))
        GROUP BY word HAVING sum(product_count) > 0
    ) UNION ALL (
        SELECT word, sum(product_count) FROM search_word_counts
        WHERE word > :prefix AND word < :prefix || chr(1114111)
        GROUP BY word HAVING sum(product_count) > 0
        ORDER BY sum(product_count) DESC, word LIMIT :completion_count
    )
""")


def add_word_counts(session: Session, changes: Counter[str]) -> None:
    words = [word for word, change in changes.items() if change]
    if words:
        session.execute(
            ADD_WORD_COUNTS,
            {"words": " ".join(words), "changes": [changes[word] for word in words]},
        )


def get_word_counts(
    session: Session, words: Iterable[str], prefix: str = "", completion_count: int = 0
) -> Counter[str]:
    """Count `words`, and the `completion_count` most common words that extend `prefix`."""
    parameters = {"words": " ".join(words), "prefix": prefix, "completion_count": completion_count}
    return Counter(dict(session.execute(SELECT_WORD_COUNTS, parameters).tuples().all()))
