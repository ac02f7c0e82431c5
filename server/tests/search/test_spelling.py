from lowtag.search import spelling


def test_omitted_letter_is_likelier_than_an_added_one(add_product, search):
    add_product("Fruit Bowl")
    for number in range(3):
        add_product(f"Fit Band {number}")

    assert search("fuit")["corrected_query"] == "fruit"


def test_correction_fits_the_other_words(add_product, search):
    add_product("Weather Alarm")
    for number in range(3):
        add_product(f"Alarb Wing {number}")

    assert search("weather alarn")["corrected_query"] == "weather alarm"


def test_start_of_a_rare_word_is_read_as_a_typo_of_a_common_one(add_product, search, monkeypatch):
    monkeypatch.setattr(spelling, "PREFIX_CORRECTION_RATIO", 2)
    add_product("Blake Poster")
    for number in range(3):
        add_product(f"Black Case {number}")

    assert search("blak")["corrected_query"] == "black"


def test_start_of_a_word_that_is_not_much_rarer_is_completed(add_product, search_titles):
    add_product("Blake Poster")
    for number in range(3):
        add_product(f"Black Case {number}")

    assert search_titles("blak") == ["Blake Poster"]
