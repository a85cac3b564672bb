import gc

ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Call once the imports are done, in a process that handles positions in batches.

    Objects that wait for their batch outlive young collections at the default threshold of 700,
    and then cause repeated scans of the whole heap.
    """
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
