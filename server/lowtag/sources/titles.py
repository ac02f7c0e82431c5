"""Splits the title of a deal site's item into the product's name, its price and its terms."""

import re
from dataclasses import dataclass

from lowtag.catalog.models import Condition
from lowtag.imports.errors import InvalidValueError
from lowtag.imports.money import parse_cents

AMOUNT = re.compile(r"\$ ?(\d(?:[\d,.]*\d)?|\.\d\d)")

# An amount is not the price if the text before or after it gives it another role.
NON_PRICE_PREFIX = re.compile(
    r"""(?: \b(?: save[sd]?(?:\ you)? | savings?\ of | up\ to | as\ much\ as | over | under | above
                | (?:less|more)\ than | orders?(?:\ of)? | purchases?(?:\ of)? | spend
                | min(?:imum)? | on | off | by | extra | get | earn | worth | with | w/ | plus
                | after | was | reg(?:ularly|ular\ price)? | list(?:\ price)? | msrp
                | orig(?:inally)? | retail | normally | usually
                | (?:more|down|drops?|dropped|reduced)\ from | shipping | s[&/]h )
            [.:]? \ ? (?:just\ |an?\ )?
          | (?<![A-Z])\+\ ?
          | \b(?!US)[A-Z]{1,3}
        )$""",
    re.IGNORECASE | re.VERBOSE,
)
NON_PRICE_SUFFIX = re.compile(
    r"""\+(?!\ ?(?:free|fs)\b) | [a-z%]
    | \ ?(?:/|per\ |a\ )\ ?(?:mo|month|yr|year|wk|week|day|night|line|lb|oz|ea|each)\b
    | \ (?: off | less | cheaper | each | monthly | or\ more | value | msrp | list | discount
          | coupon | back | s[&/]h | shipping | delivery | cad | aud | nzd | mxn )\b
    | (?:\ (?!w/|with\b|after\b|and\b)[\w'\u2019.-]+){0,4}
      \ (?: e?-?gift\ ?cards? | gc | shop\ card | cash | credits? | rebate | rewards? | savings )\b
    """,
    re.IGNORECASE | re.VERBOSE,
)
RANGE = re.compile(r"\$[\d,.]+ ?(?:[-\u2013]|to) ?\$?\d")
SALE_EVENT = re.compile(r"\bup to \$?\d", re.IGNORECASE)
PRICE_INTRODUCTION = re.compile(
    r"""[\s:,(\u2013\u2014-]*
    (?: \b(?:for|at|now|only|just)\ )*
    (?P<starting> \b(?:starting\ at|(?:starting\ )?from)\ (?:just\ )? )?
    (?:US)?$""",
    re.IGNORECASE | re.VERBOSE,
)
# "Socks 2 for $12" has a quantity and "Phone 15 for $599" has none, so both titles stay whole.
INSEPARABLE_PREFIX = re.compile(r"(?: \d{1,2} for| to| hits| is) $", re.IGNORECASE)
TERMS = re.compile(
    r"\)?\s*(?:$|[+&(@]|(?:w/|with |or less|shipped|after |at |free ))", re.IGNORECASE
)
TERMS_INTRODUCTION = re.compile(r"^(?:[) +]|& (?:many )?more|or less)+", re.IGNORECASE)
CONDITION_TERMS = {
    Condition.REFURBISHED: re.compile(r"\b(?:refurb(?:ished)?|renewed)\b", re.IGNORECASE),
    Condition.OPEN_BOX: re.compile(r"\bopen[ -]box\b", re.IGNORECASE),
    Condition.USED: re.compile(r"(?:^|\()used\b|\bpre-?owned\b", re.IGNORECASE),
}


@dataclass(frozen=True)
class TitleParts:
    name: str
    price_cents: int | None = None
    terms: str = ""
    """What the price depends on, such as `Starting price. Free S&H on $35+`."""


def split_title(title: str) -> TitleParts:
    """Return the parts. A title without exactly one price is returned whole, without a price."""
    prices = [amount for amount in AMOUNT.finditer(title) if is_price(amount)]
    if len({price[1] for price in prices}) != 1 or RANGE.search(title):
        return TitleParts(title)
    price = prices[-1]
    prefix, suffix = title[: price.start()], title[price.end() :]
    introduction = next(PRICE_INTRODUCTION.finditer(prefix))
    price_cents = parse_amount(price[0])
    if price_cents is None or (introduction["starting"] and SALE_EVENT.search(title)):
        return TitleParts(title)

    name = prefix[: introduction.start()]
    if not name or INSEPARABLE_PREFIX.search(prefix) or not TERMS.match(suffix):
        return TitleParts(title, price_cents)
    terms = ["Starting price"] if introduction["starting"] else []
    if remainder := TERMS_INTRODUCTION.sub("", suffix).replace("w/ ", "with "):
        terms.append(remainder[0].upper() + remainder[1:])
    return TitleParts(name, price_cents, ". ".join(terms))


def is_price(amount: re.Match[str]) -> bool:
    title = amount.string
    return not (
        NON_PRICE_PREFIX.search(title, 0, amount.start())
        or NON_PRICE_SUFFIX.match(title, amount.end())
    )


def parse_amount(text: str) -> int | None:
    """Return a positive amount in cents, or None if `text` is zero, ambiguous or not in USD."""
    try:
        return parse_cents(text) or None
    except InvalidValueError:
        return None


def find_condition(title: str) -> Condition:
    conditions = (condition for condition, term in CONDITION_TERMS.items() if term.search(title))
    return next(conditions, Condition.NEW)
