from sqlalchemy import Index

from lowtag.catalog.models import StoreLocation

Index("store_locations_lat_lng_idx", StoreLocation.lat, StoreLocation.lng)
