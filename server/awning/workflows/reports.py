from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from itertools import chain
from typing import TypeVar

from sqlalchemy.orm import Session

from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time
from awning.core.csv_export import Cell
from awning.features.reports import exports, vendor_statement
from awning.features.reports import service as reports
from awning.features.reports.rules import SalesFilter, build_previous_filter, build_sales_filter, list_shard_filters
from awning.features.reports.schemas import Grouping, PeriodQuery, SalesExportQuery, SalesQuery, SalesReport
from awning.features.stores import service as stores
from awning.services import Services

ResultT = TypeVar("ResultT")


@contextmanager
def begin_report(services: Services, caller: Caller, query: PeriodQuery) -> Iterator[tuple[Session, SalesFilter]]:
    with services.database.begin_scoped_read(caller, Permission.VIEW_REPORTS) as session:
        yield session, build_sales_filter(stores.get_store(session, caller.store_id), query, get_current_time())


def get_sales_report(services: Services, caller: Caller, query: SalesQuery) -> SalesReport:
    """Run the report's scans concurrently, since MySQL gives each query one core."""

    def run_scan(scan: Callable[[Session, SalesFilter], ResultT], scan_filter: SalesFilter) -> ResultT:
        with services.database.begin_scoped_read(caller, Permission.VIEW_REPORTS) as scan_session:
            return scan(scan_session, scan_filter)

    # The transaction ends before the executor waits, so no request holds one connection while it waits for another.
    with ThreadPoolExecutor() as executor, begin_report(services, caller, query) as (session, sales_filter):
        rows_by_shard = executor.map(partial(run_scan, reports.list_shard_rows), list_shard_filters(sales_filter))
        previous_filter = build_previous_filter(sales_filter, get_current_time())
        previous_total = executor.submit(run_scan, reports.calculate_total, previous_filter)
        totals = reports.build_sales_totals(session, sales_filter)
    shard_rows = list(chain.from_iterable(rows_by_shard))
    return SalesReport.build_from_row(
        totals,
        previous_total_minor=previous_total.result(),
        categories=reports.sum_by_category(shard_rows),
        top_items=reports.list_top_items(shard_rows),
    )


def stream_line_rows(services: Services, caller: Caller, sales_filter: SalesFilter) -> Iterator[list[Cell]]:
    """Read one batch per transaction, so that a slow download holds neither memory nor a connection."""
    previous_key = None
    while True:
        with services.database.begin_scoped_read(caller, Permission.VIEW_REPORTS) as session:
            order_keys = exports.list_order_keys(session, sales_filter, previous_key)
            if not order_keys:
                return
            rows = list(exports.generate_line_rows(session, sales_filter, order_keys))
        yield from rows
        previous_key = order_keys[-1]


def export_sales(services: Services, caller: Caller, query: SalesExportQuery) -> Iterable[list[Cell]]:
    with begin_report(services, caller, query) as (session, sales_filter):
        if query.group_by is Grouping.LINE:
            return stream_line_rows(services, caller, sales_filter)
        return exports.list_grouped_rows(session, sales_filter, query.group_by)


def export_vendor_statement(services: Services, caller: Caller, query: PeriodQuery) -> list[list[Cell]]:
    with begin_report(services, caller, query) as (session, sales_filter):
        return vendor_statement.list_statement_rows(session, sales_filter)
