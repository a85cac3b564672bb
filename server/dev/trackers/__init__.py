"""Transports that send the simulated reports to the server, one for each protocol."""
