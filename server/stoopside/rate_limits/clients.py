from ipaddress import IPv6Address, IPv6Network

from fastapi import Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    """Return an IPv4 address, or an IPv6 network: one IPv6 client can use all its addresses."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
