def test_a_zip_code_is_returned_with_its_city(client):
    response = client.get("/zip-codes/10001-1234")

    assert response.json() == {"zip": "10001", "city": "New York", "state": "NY"}


def test_an_unknown_zip_code_is_an_error_of_the_zip_field(client):
    [error] = client.get("/zip-codes/00000").json()["errors"]

    assert (error["field"], error["code"]) == ("zip", "unknown_zip")
