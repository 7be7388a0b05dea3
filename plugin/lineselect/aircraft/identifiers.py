"""The positions, unit types, lamps and key ids that the app's layouts use."""

from string import ascii_uppercase, digits

POSITIONS = ("pilot", "copilot", "engineer")
CDU_LAMPS = ("exec", "msg", "dspy", "fail", "ofst")
INS_LAMPS = ("alert", "battery", "warn", "hold", "remote", "insert", "wyptChange", "offset")
LAMPS_BY_UNIT_TYPE = {"fmc": CDU_LAMPS, "mcdu": CDU_LAMPS, "ins_civa": INS_LAMPS, "ins_ltn92": INS_LAMPS}

KNOB_IDS = ("SELECTOR", "THUMBWHEEL")
# The keys that only edit the scratchpad.
CHARACTER_KEY_IDS = (*ascii_uppercase, *digits, "DOT", "SLASH", "SP", "PLUS_MINUS", "PLUS", "MINUS")
KEY_IDS = (
    *(f"{side}{number}" for side in "LR" for number in range(1, 7)),
    *CHARACTER_KEY_IDS,
    *("CLR", "DEL", "OVFY", "EXEC"),
    *("PREV_PAGE", "NEXT_PAGE", "UP", "DOWN"),
    *("INIT_REF", "RTE", "CLB", "CRZ", "DES", "MENU", "LEGS", "DEP_ARR", "HOLD", "PROG", "N1_LIMIT", "FIX"),
    *("ATC", "ALTN", "VNAV", "FMC_COMM", "DIR_INTC", "NAV_RAD"),
    *("PERF", "TO_APPR", "SEC_FPLN", "REF", "ENG_OUT", "DATA", "FUEL_PRED", "AIRPORT"),
    *("MSG", "DSPL_MENU", "MFD_ADV", "MFD_DATA"),
    *("INSERT", "CLEAR", "REMOTE", "WYPT_CHG", "HLD", "A_N", "ENT"),
)
