"""The wire format and the input streams. No module here performs I/O."""
