"""Reads the error and page shapes that all routes share."""


def get_error(response):
    return response.status_code, response.json()["code"]


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]


def fetch_item_values(client, path, field, **params):
    """Return `field` of each item on one page of the list at `path`."""
    page = client.get(path, params=params).raise_for_status().json()
    return [item[field] for item in page["items"]]
