"""Reads of stored state that several catalog tests compare."""

from sqlalchemy import func, select

from lowtag.catalog.models import Offer, PricePoint, Product


def count_rows(session, model):
    return session.scalar(select(func.count()).select_from(model))


def list_point_prices(session):
    return session.scalars(select(PricePoint.price_cents).order_by(PricePoint.at)).all()


def assert_lowest_totals_match_offers(session):
    session.expire_all()
    offers = session.scalars(select(Offer).where(Offer.in_stock)).all()
    for product in session.scalars(select(Product)):
        totals = [
            offer.price_cents + (offer.shipping_cents or 0)
            for offer in offers
            if offer.product_id == product.id
        ]
        assert product.lowest_total_cents == min(totals, default=None)
