import pytest
from defusedxml import ElementTree
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.demo.images import SHAPES, build_logo_path, render_product_image, router
from dev.demo.products import read_products
from dev.demo.stores import STORES

PORTABLE_ELEMENTS = {
    *("svg", "defs", "g", "path", "rect", "circle", "ellipse"),
    *("linearGradient", "radialGradient", "stop", "clipPath"),
}


@pytest.fixture
def image_client():
    app = FastAPI()
    app.include_router(router)
    return TestClient(app)


def test_every_product_has_a_distinct_image(image_client):
    responses = [image_client.get(product.image_path) for product in read_products()]

    assert {response.headers["content-type"] for response in responses} == {"image/svg+xml"}
    assert len({response.text for response in responses}) == len(responses)


def test_every_store_logo_is_served(image_client):
    paths = [build_logo_path(store.logo_glyph) for store in STORES if store.logo_glyph]

    assert {image_client.get(path).status_code for path in paths} == {200}


def test_images_use_only_elements_that_the_native_decoders_support():
    roots = [
        ElementTree.fromstring(render_product_image(shape, "navy", variant))
        for variant, shape in enumerate(SHAPES)
    ]

    tags = {element.tag.split("}")[1] for root in roots for element in root.iter()}
    assert tags <= PORTABLE_ELEMENTS


@pytest.mark.parametrize("path", ["sofa/navy/1.svg", "boot/plaid/1.svg", "logos/moon.svg"])
def test_unknown_image_is_not_found(image_client, path):
    assert image_client.get(f"/demo-images/{path}").status_code == 404
