"""The UDP socket, the network interfaces and the clients."""
