"""Invented stores, products, prices and deals for development."""
