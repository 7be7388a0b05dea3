"""Resolves names, and reads and writes datarefs through the accessor that fits their type."""

from collections import deque
from collections.abc import Callable
from typing import Any, NamedTuple, TypeAlias, TypeVar

from ..decoders.common import Source
from ..system import Handle, XPlaneApi
from .profile import DatarefElement

MAX_RETRIED_NAME_COUNT = 32

Result = TypeVar("Result")

ArrayGetter: TypeAlias = Callable[[Handle, list[Any], int, int], object]
"""The signature of `xp.getDatab`: it replaces the content of the list."""


class Reader(NamedTuple):
    get_array: ArrayGetter
    handle: Handle
    element_count: int

    def read(self) -> list[Any]:
        values: list[Any] = []
        self.get_array(self.handle, values, 0, self.element_count)
        return values


def find_dataref(xp: XPlaneApi, name: str) -> Handle | None:
    """Returns None also for a handle that has outlived the aircraft that registered it."""
    handle = xp.findDataRef(name)
    return handle if handle is not None and xp.isDataRefGood(handle) else None


def adapt_scalar_getter(get_scalar: Callable[[Handle], float]) -> ArrayGetter:
    def get_array(handle: Handle, values: list[Any], offset: int, count: int) -> None:
        values[:] = [get_scalar(handle)]

    return get_array


def find_reader(xp: XPlaneApi, source: Source) -> Reader | None:
    """Returns None if the dataref is missing, or if a text source is not a byte array."""
    handle = find_dataref(xp, source.name)
    if handle is None:
        return None
    getters: list[tuple[int, ArrayGetter]] = [(xp.Type_Data, xp.getDatab)]
    if not source.is_text:
        # Float precedes int because a dimmed lamp of 0.3 reads as 0 through the int accessor.
        getters = [
            (xp.Type_IntArray, xp.getDatavi),
            *getters,
            (xp.Type_FloatArray, xp.getDatavf),
            (xp.Type_Float, adapt_scalar_getter(xp.getDataf)),
            (xp.Type_Int, adapt_scalar_getter(xp.getDatai)),
            (xp.Type_Double, adapt_scalar_getter(xp.getDatad)),
        ]
    type_mask = xp.getDataRefTypes(handle)
    return next((Reader(getter, handle, source.element_count) for flag, getter in getters if type_mask & flag), None)


def find_writer(xp: XPlaneApi, element: DatarefElement) -> Callable[[int], object] | None:
    """Returns None if the dataref is missing, read-only or not numeric."""
    handle = find_dataref(xp, element.name)
    if handle is None or not xp.canWriteDataRef(handle):
        return None
    writers: list[tuple[int, Callable[[int], object]]] = [
        (xp.Type_IntArray, lambda value: xp.setDatavi(handle, [value], element.offset, 1)),
        (xp.Type_FloatArray, lambda value: xp.setDatavf(handle, [float(value)], element.offset, 1)),
        (xp.Type_Int, lambda value: xp.setDatai(handle, value)),
        (xp.Type_Float, lambda value: xp.setDataf(handle, float(value))),
        (xp.Type_Double, lambda value: xp.setDatad(handle, float(value))),
    ]
    type_mask = xp.getDataRefTypes(handle)
    return next((writer for flag, writer in writers if type_mask & flag), None)


class UnresolvedNames:
    """The names of a profile that the simulator lacks, with the lookups that may succeed later."""

    def __init__(self) -> None:
        self._lookups: deque[tuple[str, Callable[[], object]]] = deque()

    def resolve(self, label: str, look_up: Callable[[], Result | None]) -> Result | None:
        """Returns the result of `look_up`, and records it under `label` if that is None."""
        result = look_up()
        if result is None:
            self._lookups.append((label, look_up))
        return result

    def list_labels(self) -> list[str]:
        return sorted({label for label, _ in self._lookups})

    def retry(self) -> bool:
        """Repeats a bounded number of lookups, in rotation, and returns True if one now succeeds."""
        for _ in range(min(len(self._lookups), MAX_RETRIED_NAME_COUNT)):
            self._lookups.rotate(-1)
            if self._lookups[-1][1]() is not None:
                return True
        return False
