"""Who may call each route. A route that is not listed here is for curators."""

GUEST_ROUTES = frozenset(
    {
        "GET /health",
        "GET /stores",
        "GET /zip-codes/{zip_code}",
        "GET /deals",
        "GET /deals/new-count",
        "GET /deals/{deal_id}",
        "GET /deals/{deal_id}/check",
        "GET /deals/{deal_id}/code-status",
        "GET /products/search",
        "GET /products/by-code/{code}",
        "GET /products/{product_id}",
        "GET /products/{product_id}/alert-preview",
        "GET /products/{product_id}/coupons",
        "GET /products/{product_id}/history",
        "GET /products/{product_id}/located-offers",
        "POST /products/purchase-offers",
        "POST /products/summaries",
        "POST /scans/resolve",
        "GET /coupons",
        "GET /coupons/{coupon_id}",
        "GET /coupons/{coupon_id}/print",
        "POST /auth/signup",
        "POST /auth/login",
        "POST /auth/password-reset",
        "POST /auth/password-reset/code",
    }
)
SHOPPER_ROUTES = frozenset(
    {
        "POST /auth/logout",
        "GET /account",
        "DELETE /account",
        "PUT /account/password",
        "POST /account/email-confirmation",
        "POST /account/email-confirmation/code",
        "GET /sync",
        "GET /events",
        "GET /lists",
        "PUT /lists",
        "PUT /lists/items",
        "POST /lists/merge",
        "GET /saved-searches",
        "PUT /saved-searches",
        "GET /me/preferences",
        "PUT /me/preferences",
        "GET /me/reports",
        "POST /deals/{deal_id}/reports",
        "POST /coupons/{coupon_id}/reports",
        "GET /alerts",
        "PUT /alerts",
        "GET /alerts/statuses",
        "POST /device-tokens",
        "DELETE /device-tokens/{token}",
        "GET /notifications",
        "GET /notifications/pushes",
        "POST /notifications/read",
    }
)
ENDLESS_ROUTE = "GET /events"
"""The test client returns a response only when its body has ended."""


def get_required_role(route):
    if route in GUEST_ROUTES:
        return "guest"
    return "shopper" if route in SHOPPER_ROUTES else "curator"
