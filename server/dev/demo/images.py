"""Renders the demo's product illustrations and store logos from the templates in dev/images."""

from pathlib import Path

from fastapi import APIRouter, HTTPException, Response
from jinja2 import Environment, FileSystemLoader, StrictUndefined

TEMPLATE_DIRECTORY = Path(__file__).parents[3] / "dev" / "images"
ROUTE_PREFIX = "/demo-images"

# Name: (base color, accent color).
COLORWAYS = {
    "black": ("#33363e", "#ff9500"),
    "graphite": ("#565b66", "#63c7ff"),
    "silver": ("#c3c7ce", "#3f7de0"),
    "white": ("#e6e6e8", "#f0614b"),
    "sand": ("#d6c1a3", "#8a5a33"),
    "navy": ("#2f4677", "#f4b740"),
    "blue": ("#3c7fd9", "#ffd166"),
    "sky": ("#9cc4e4", "#27508f"),
    "teal": ("#23918e", "#ffc15e"),
    "sage": ("#9bb59a", "#3d6247"),
    "olive": ("#667242", "#f09a3e"),
    "yellow": ("#eab634", "#33415c"),
    "orange": ("#ea7532", "#24485e"),
    "red": ("#cc3b3b", "#f6d7a7"),
    "rose": ("#e5adb0", "#a14260"),
    "lilac": ("#ab9bdb", "#5a3fb0"),
    "brown": ("#8a5632", "#e0b060"),
    "wheat": ("#cf9a4e", "#5e3a1c"),
}

# Each palette runs from its darkest to its lightest tone.
WALLPAPER_PALETTES = (
    ("#1b1150", "#6d35e8", "#f06fb4", "#ffe0c7"),
    ("#032f3c", "#0b8f96", "#63dfb6", "#f2fbd0"),
    ("#3b0d3a", "#d93a56", "#ff9a4a", "#ffefb0"),
    ("#071c56", "#1769e0", "#4fd0f7", "#e6fbff"),
    ("#0d2b1c", "#2c8a4b", "#b5dc4f", "#fffbd0"),
    ("#20204a", "#5a63b8", "#f7a58c", "#fff1dc"),
    ("#2a1206", "#b4500f", "#f7b32b", "#fff5cf"),
    ("#0b0d22", "#34308c", "#22c7d6", "#fbc8ff"),
    ("#4a1140", "#c23d94", "#ffa3b8", "#fff0f0"),
)

LOGO_COLORS = {
    "bolt": "#2255d6",
    "desk": "#c4322b",
    "chip": "#0f766e",
    "bag": "#3f3f46",
    "barn": "#7c3aed",
    "peak": "#3f6f2f",
    "house": "#b45309",
    "stride": "#be185d",
    "star": "#0e7490",
}


def list_templates(directory_name: str) -> list[str]:
    paths = (TEMPLATE_DIRECTORY / directory_name).glob("*.svg.jinja")
    return sorted(path.name.removesuffix(".svg.jinja") for path in paths)


SHAPES = list_templates("products")
WALLPAPERS = list_templates("wallpapers")

templates = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY), undefined=StrictUndefined, autoescape=True
)
router = APIRouter(prefix=ROUTE_PREFIX, include_in_schema=False)


def build_product_image_path(shape: str, colorway: str, variant: int) -> str:
    """Return a server-relative path, which is valid for any host and port of the API."""
    return f"{ROUTE_PREFIX}/{shape}/{colorway}/{variant}.svg"


def build_logo_path(glyph: str) -> str:
    return f"{ROUTE_PREFIX}/logos/{glyph}.svg"


def mix_colors(color: str, other_color: str, other_weight: float) -> str:
    channel_pairs = zip(bytes.fromhex(color[1:]), bytes.fromhex(other_color[1:]), strict=True)
    channels = (round(first + (second - first) * other_weight) for first, second in channel_pairs)
    return f"#{bytes(channels).hex()}"


def render_product_image(shape: str, colorway: str, variant: int) -> str:
    """Render `shape` as SVG. `variant` selects the wallpaper, its palette and the shape's pose."""
    base, accent = COLORWAYS[colorway]
    return templates.get_template("frame.svg.jinja").render(
        shape=shape,
        variant=variant,
        light=mix_colors(base, "#ffffff", 0.26),
        base=base,
        shade=mix_colors(base, "#0c0e18", 0.22),
        deep=mix_colors(base, "#0c0e18", 0.45),
        accent=accent,
        # The two counts are coprime, so consecutive variants run through every combination.
        wallpaper=WALLPAPERS[variant % len(WALLPAPERS)],
        tones=WALLPAPER_PALETTES[variant % len(WALLPAPER_PALETTES)],
    )


def build_svg_response(svg: str) -> Response:
    return Response(svg, media_type="image/svg+xml", headers={"Cache-Control": "max-age=3600"})


@router.get("/logos/{glyph}.svg")
def get_logo(glyph: str) -> Response:
    if glyph not in LOGO_COLORS:
        raise HTTPException(404)
    template = templates.get_template("logo.svg.jinja")
    return build_svg_response(template.render(glyph=glyph, color=LOGO_COLORS[glyph]))


@router.get("/{shape}/{colorway}/{variant}.svg")
def get_product_image(shape: str, colorway: str, variant: int) -> Response:
    if shape not in SHAPES or colorway not in COLORWAYS:
        raise HTTPException(404)
    return build_svg_response(render_product_image(shape, colorway, variant))
