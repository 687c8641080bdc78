from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.csv_export import CsvResponse, build_csv_response
from awning.features.reports import exports, vendor_statement
from awning.features.reports.schemas import PeriodQuery, SalesExportQuery, SalesQuery, SalesReport
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller
from awning.workflows import reports

router = APIRouter(prefix=STAFF_PREFIX + "/reports", tags=["reports"])


@router.get("/sales")
def get_sales_report(services: AppServices, caller: StaffCaller, query: Annotated[SalesQuery, Query()]) -> SalesReport:
    return reports.get_sales_report(services, caller, query)


@router.get("/sales.csv", response_class=CsvResponse)
def export_sales(
    services: AppServices, caller: StaffCaller, query: Annotated[SalesExportQuery, Query()]
) -> CsvResponse:
    return build_csv_response(
        "sales.csv", exports.HEADERS[query.group_by], reports.export_sales(services, caller, query)
    )


@router.get("/vendors.csv", response_class=CsvResponse)
def export_vendor_statement(
    services: AppServices, caller: StaffCaller, query: Annotated[PeriodQuery, Query()]
) -> CsvResponse:
    return build_csv_response(
        "vendors.csv", vendor_statement.HEADER, reports.export_vendor_statement(services, caller, query)
    )
