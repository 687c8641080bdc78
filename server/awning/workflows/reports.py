from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy.orm import Session

from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time
from awning.core.csv_export import Cell
from awning.features.reports import exports, vendor_statement
from awning.features.reports import service as reports
from awning.features.reports.rules import SalesFilter, build_sales_filter
from awning.features.reports.schemas import Grouping, PeriodQuery, SalesExportQuery, SalesGroup, SalesQuery, SalesReport
from awning.features.stores import service as stores
from awning.services import Services


@contextmanager
def begin_report(services: Services, caller: Caller, query: PeriodQuery) -> Iterator[tuple[Session, SalesFilter]]:
    with services.database.begin_scoped_read(caller, Permission.VIEW_REPORTS) as session:
        yield session, build_sales_filter(stores.get_store(session, caller.store_id), query, get_current_time())


def get_sales_report(services: Services, caller: Caller, query: SalesQuery) -> SalesReport:
    """Run the report's three scans concurrently, since MySQL gives each query one core."""

    def read_groups(list_groups: Callable[[Session, SalesFilter], list[SalesGroup]]) -> list[SalesGroup]:
        with begin_report(services, caller, query) as (session, sales_filter):
            return list_groups(session, sales_filter)

    with ThreadPoolExecutor() as executor:
        categories = executor.submit(read_groups, reports.list_category_totals)
        top_items = executor.submit(read_groups, reports.list_top_items)
        with begin_report(services, caller, query) as (session, sales_filter):
            totals = reports.build_sales_totals(session, sales_filter, get_current_time())
    return SalesReport.build_from_row(totals, categories=categories.result(), top_items=top_items.result())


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
