"""The demo's stores and their locations."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.images import build_logo_path
from lowtag.catalog.models import Category, Store, StoreKind, StoreLocation
from lowtag.catalog.stores import create_store

ELECTRONICS = frozenset(
    {Category.LAPTOPS, Category.TABLETS, Category.TVS, Category.SMARTPHONES, Category.OTHER}
)
CLOTHING = frozenset({Category.APPAREL, Category.SHOES})
HOME = frozenset({Category.HOME})

# ZIP: (neighborhood, house number, street, city, state, latitude, longitude).
ADDRESSES = {
    "10001": ("Chelsea", 248, "W 27th St", "New York", "NY", 40.7468, -73.9954),
    "10003": ("Union Square", 61, "E 13th St", "New York", "NY", 40.7340, -73.9912),
    "10023": ("Upper West Side", 2130, "Broadway", "New York", "NY", 40.7803, -73.9812),
    "11201": ("Downtown Brooklyn", 410, "Fulton St", "Brooklyn", "NY", 40.6915, -73.9875),
    "11375": ("Forest Hills", 7120, "Austin St", "Forest Hills", "NY", 40.7196, -73.8430),
    "07030": ("Hoboken", 315, "Washington St", "Hoboken", "NJ", 40.7407, -74.0298),
    "07652": ("Paramus", 180, "Route 17", "Paramus", "NJ", 40.9330, -74.0712),
    "10601": ("White Plains", 95, "Main St", "White Plains", "NY", 41.0326, -73.7690),
    "90012": ("Downtown LA", 420, "S Grand Ave", "Los Angeles", "CA", 34.0512, -118.2524),
    "90401": ("Santa Monica", 1340, "4th St", "Santa Monica", "CA", 34.0172, -118.4960),
    "60611": ("Streeterville", 155, "E Ohio St", "Chicago", "IL", 41.8925, -87.6232),
    "60614": ("Lincoln Park", 2260, "N Clark St", "Chicago", "IL", 41.9232, -87.6390),
    "77056": ("Uptown", 5110, "Richmond Ave", "Houston", "TX", 29.7315, -95.4645),
    "94103": ("SoMa", 870, "Mission St", "San Francisco", "CA", 37.7832, -122.4055),
    "98101": ("Downtown Seattle", 520, "Pine St", "Seattle", "WA", 47.6120, -122.3356),
    "02116": ("Back Bay", 585, "Boylston St", "Boston", "MA", 42.3504, -71.0766),
    "33130": ("Brickell", 75, "SW 8th St", "Miami", "FL", 25.7666, -80.1950),
    "30308": ("Midtown", 690, "Peachtree St", "Atlanta", "GA", 33.7736, -84.3846),
}


@dataclass(frozen=True)
class DemoStore:
    name: str
    logo_glyph: str | None
    kind: StoreKind
    categories: frozenset[Category]
    shipping_cents: int | None = 0
    """None when the store lists no shipping cost."""
    free_shipping_minimum_cents: int | None = None
    zips: tuple[str, ...] = ()

    @property
    def website_url(self) -> str:
        return f"https://{''.join(filter(str.isalnum, self.name)).lower()}.example"


MARKETPLACE = DemoStore("MegaMarket", "bag", StoreKind.ONLINE, frozenset(Category), 699, 3500)
STORES = (
    MARKETPLACE,
    DemoStore("Voltmart", "bolt", StoreKind.ONLINE, ELECTRONICS | HOME, 799, 9900),
    DemoStore(
        "Office Hub",
        "desk",
        StoreKind.BOTH,
        ELECTRONICS | HOME,
        zips=("10001", "07030", "10601", "90012", "60611", "02116"),
    ),
    DemoStore(
        "Circuit Bay",
        "chip",
        StoreKind.BOTH,
        ELECTRONICS,
        shipping_cents=599,
        free_shipping_minimum_cents=30_000,
        zips=("10023", "11201", "07652", "90401", "60614", "77056", "94103", "98101", "33130"),
    ),
    DemoStore("ByteBarn", "barn", StoreKind.ONLINE, ELECTRONICS, 1499),
    DemoStore("Nightowl Outlet", None, StoreKind.ONLINE, frozenset(Category), None),
    DemoStore(
        "Trailhead Supply",
        "peak",
        StoreKind.BOTH,
        CLOTHING,
        shipping_cents=695,
        free_shipping_minimum_cents=7500,
        zips=("10003", "07652", "94103", "98101", "30308"),
    ),
    DemoStore("Stride & Stitch", "stride", StoreKind.ONLINE, CLOTHING),
    DemoStore(
        "Hearthwell",
        "house",
        StoreKind.LOCAL,
        HOME,
        zips=("10003", "11375", "90012", "60614", "77056", "30308"),
    ),
    DemoStore(
        "Fifth Street Camera",
        "star",
        StoreKind.LOCAL,
        frozenset({Category.OTHER}),
        zips=("10001", "11201"),
    ),
)


@dataclass(frozen=True)
class LoadedStore:
    definition: DemoStore
    row: Store
    locations: list[StoreLocation]


def create_demo_store(session: Session, definition: DemoStore) -> Store:
    store = create_store(
        session,
        definition.name,
        website_url=definition.website_url,
        kind=definition.kind,
        alerts_supported=definition is not MARKETPLACE,
        logo_url=definition.logo_glyph and build_logo_path(definition.logo_glyph),
    )
    for zip_code in definition.zips:
        name, house_number, street, city, state, lat, lng = ADDRESSES[zip_code]
        # Stores in one ZIP code are neighbors.
        house_number += 2 * STORES.index(definition)
        session.add(
            StoreLocation(
                store_id=store.id,
                store_code=zip_code,
                name=name,
                address=f"{house_number} {street}",
                city=city,
                state=state,
                zip=zip_code,
                lat=lat,
                lng=lng,
            )
        )
    session.flush()
    return store


def find_demo_store(session: Session, definition: DemoStore) -> Store | None:
    return session.scalar(
        select(Store).where(
            Store.name == definition.name, Store.website_url == definition.website_url
        )
    )


def load_stores(session: Session) -> dict[str, LoadedStore]:
    """Create the missing demo stores and return all of them by name."""
    stores = {}
    for definition in STORES:
        store = find_demo_store(session, definition) or create_demo_store(session, definition)
        locations = session.scalars(
            select(StoreLocation)
            .where(
                StoreLocation.store_id == store.id, StoreLocation.store_code.in_(definition.zips)
            )
            .order_by(StoreLocation.zip)
        )
        stores[definition.name] = LoadedStore(definition, store, list(locations))
    return stores
