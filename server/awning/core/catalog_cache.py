"""The server's one cache: public catalog responses, in the memory of each process.

Every request reads its store's revision from MySQL, and an entry is keyed by the revision that was read before the
entry was loaded. So a committed change shows in the next response of every process.
"""

import asyncio
from collections import OrderedDict
from hashlib import sha256
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, column, text

from awning.core.column_types import BinaryUuid
from awning.core.errors import NotFoundError

MAX_BYTE_COUNT = 16 * 2**20
MAX_ENTRY_COUNT = 5000
SELECT_REVISION = text(
    "SELECT id, revision FROM stores LEFT JOIN catalog_revisions ON store_id = stores.id WHERE slug = :slug"
).columns(column("id", BinaryUuid), column("revision"))


class StoreRevision(NamedTuple):
    store_id: UUID
    revision: bytes | None


def build_entry_key(revision: StoreRevision, key: str) -> tuple[StoreRevision, bytes]:
    # A digest, because a client chooses the length of `key`.
    return revision, sha256(key.encode()).digest()


class CatalogCache:
    def __init__(self, autocommit_engine: Engine) -> None:
        self.engine = autocommit_engine
        # Least recently used first.
        self.entries: OrderedDict[tuple[StoreRevision, bytes], bytes] = OrderedDict()
        self.byte_count = 0
        self.lock = Lock()
        self.queued_reads: dict[tuple[asyncio.AbstractEventLoop, str], asyncio.Task[StoreRevision]] = {}

    def query_revision(self, slug: str) -> StoreRevision:
        with self.engine.connect() as connection:
            row = connection.execute(SELECT_REVISION, {"slug": slug.lower()}).first()
        if row is None:
            raise NotFoundError("store", slug)
        return StoreRevision(*row)

    async def run_queued_read(self, slug: str) -> StoreRevision:
        # A request that arrives from here on may follow a commit that this query misses.
        del self.queued_reads[asyncio.get_running_loop(), slug]
        return await run_in_threadpool(self.query_revision, slug)

    async def read_revision(self, slug: str) -> StoreRevision:
        """Share one query between the requests that arrive before it starts."""
        read_key = (asyncio.get_running_loop(), slug)
        if read_key not in self.queued_reads:
            self.queued_reads[read_key] = asyncio.create_task(self.run_queued_read(slug))
        return await asyncio.shield(self.queued_reads[read_key])

    def find_content(self, revision: StoreRevision, key: str) -> bytes | None:
        entry_key = build_entry_key(revision, key)
        with self.lock:
            if entry_key in self.entries:
                self.entries.move_to_end(entry_key)
            return self.entries.get(entry_key)

    def save_content(self, revision: StoreRevision, key: str, content: bytes) -> None:
        """Keep `content`, which was loaded after `revision` was read."""
        entry_key = build_entry_key(revision, key)
        with self.lock:
            self.byte_count += len(content) - len(self.entries.pop(entry_key, b""))
            self.entries[entry_key] = content
            while self.byte_count > MAX_BYTE_COUNT or len(self.entries) > MAX_ENTRY_COUNT:
                self.byte_count -= len(self.entries.popitem(last=False)[1])
