"""Tells a temporary database failure from a defect."""

import logging

from pymysql.constants import CR, ER
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError

from awning.core.errors import DatabaseUnavailableError

ER_READ_ONLY_MODE = 1836
OUTAGE_ERROR_CODES = {
    CR.CR_CONN_HOST_ERROR,
    CR.CR_SERVER_GONE_ERROR,
    CR.CR_SERVER_LOST,
    ER.CON_COUNT_ERROR,
    ER.OPTION_PREVENTS_STATEMENT,
    ER.QUERY_INTERRUPTED,
    ER.SERVER_SHUTDOWN,
    ER_READ_ONLY_MODE,
}
CONTENTION_ERROR_CODES = {ER.LOCK_DEADLOCK, ER.LOCK_WAIT_TIMEOUT}
# The restricted account gets these while `awning migrate` replaces its procedures and grants.
MIGRATION_ERROR_CODES = {
    ER.COLUMNACCESS_DENIED_ERROR,
    ER.DBACCESS_DENIED_ERROR,
    ER.PROCACCESS_DENIED_ERROR,
    ER.SP_DOES_NOT_EXIST,
    ER.TABLEACCESS_DENIED_ERROR,
}
TEMPORARY_ERROR_CODES = OUTAGE_ERROR_CODES | CONTENTION_ERROR_CODES | MIGRATION_ERROR_CODES

logger = logging.getLogger(__name__)


def get_error_code(error: exc.SQLAlchemyError) -> int | None:
    return error.orig.args[0] if isinstance(error, exc.DBAPIError) and error.orig else None


def is_temporary_error(error: exc.SQLAlchemyError) -> bool:
    is_pool_exhausted = isinstance(error, exc.TimeoutError)
    is_disconnect = isinstance(error, exc.DBAPIError) and error.connection_invalidated
    # Another request deleted a row between this one's read and its update, so a retry gets a definite answer.
    is_row_deleted = isinstance(error, StaleDataError)
    return is_pool_exhausted or is_disconnect or is_row_deleted or get_error_code(error) in TEMPORARY_ERROR_CODES


def convert_database_error(error: exc.SQLAlchemyError) -> DatabaseUnavailableError:
    """Return the error that a client gets for a temporary `error`. Raise any other `error` again."""
    if not is_temporary_error(error):
        raise error
    logger.warning("database is unavailable: %s with error_code=%s", type(error).__name__, get_error_code(error))
    return DatabaseUnavailableError()
