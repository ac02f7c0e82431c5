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
