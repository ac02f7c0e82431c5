from datetime import date
from statistics import mean

from dev.demo.prices import simulate_price, simulate_price_changes


def test_a_later_simulation_continues_an_earlier_one():
    last_day, restart_day = date(2027, 3, 1), date(2026, 9, 15)

    whole_year = simulate_price_changes("QX-50A", "Voltmart", 49999, date(2026, 3, 1), last_day)
    first, *later_changes = simulate_price_changes(
        "QX-50A", "Voltmart", 49999, restart_day, last_day
    )

    assert later_changes == [price for price in whole_year if price.day > first.day]


def test_prices_fall_in_the_november_sale():
    def get_mean_price(day):
        return mean(simulate_price(f"P{n}", "Voltmart", 49999, day).price_cents for n in range(50))

    assert get_mean_price(date(2026, 11, 27)) < 0.92 * get_mean_price(date(2026, 10, 27))
