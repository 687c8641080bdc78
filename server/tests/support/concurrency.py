import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import Engine, event

WRITE_STATEMENT_PATTERN = re.compile(r"^(INSERT|UPDATE|DELETE) |FOR UPDATE$")


def run_concurrently(function, arguments):
    """Call `function` once per argument, each in its own thread and all at the same time."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


@contextmanager
def run_before_first_write(function, table_name=""):
    """Call `function` after the block's first reads, just before it locks or changes a row of `table_name`."""
    pending_functions = [function]

    def run_pending_function(connection, cursor, statement, *args):
        if pending_functions and table_name in statement and WRITE_STATEMENT_PATTERN.search(statement):
            with ThreadPoolExecutor() as executor:
                executor.submit(pending_functions.pop()).result()

    event.listen(Engine, "before_cursor_execute", run_pending_function)
    try:
        yield
    finally:
        event.remove(Engine, "before_cursor_execute", run_pending_function)
    assert pending_functions == [], "the block wrote nothing, so function was not called"
