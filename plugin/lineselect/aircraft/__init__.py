"""Aircraft profiles, their detection, and their datarefs and commands."""
