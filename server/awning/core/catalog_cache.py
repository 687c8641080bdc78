"""The server's one cache: public catalog responses, in the memory of each process.

Every request reads its store's revision from MySQL, and an entry is keyed by the revision that was read before the
entry was loaded. So a committed change shows in the next response of every process.
"""

import asyncio
from collections import OrderedDict
from collections.abc import Awaitable, Callable
from hashlib import sha256
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, text

from awning.core.errors import NotFoundError

MAX_BYTE_COUNT = 16 * 2**20
MAX_ENTRY_COUNT = 5000
SELECT_REVISION = text(
    "SELECT id, revision FROM stores LEFT JOIN catalog_revisions ON store_id = stores.id WHERE slug = :slug"
)

# The bytes of a store's id and of its revision.
StoreRevision = tuple[bytes, bytes | None]


class CatalogCache:
    def __init__(self, autocommit_engine: Engine) -> None:
        self.engine = autocommit_engine
        # Least recently used first.
        self.entries: OrderedDict[tuple[StoreRevision, str], bytes] = OrderedDict()
        self.byte_count = 0
        self.queued_reads: dict[tuple[asyncio.AbstractEventLoop, str], asyncio.Task[StoreRevision]] = {}

    def query_revision(self, slug: str) -> StoreRevision:
        with self.engine.connect() as connection:
            row = connection.execute(SELECT_REVISION, {"slug": slug.lower()}).first()
        if row is None:
            raise NotFoundError("store", slug)
        return row.id, row.revision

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

    def save_entry(self, entry_key: tuple[StoreRevision, str], content: bytes) -> None:
        self.byte_count += len(content) - len(self.entries.pop(entry_key, b""))
        self.entries[entry_key] = content
        while self.byte_count > MAX_BYTE_COUNT or len(self.entries) > MAX_ENTRY_COUNT:
            self.byte_count -= len(self.entries.popitem(last=False)[1])

    async def get_content(self, slug: str, key: str, load_content: Callable[[UUID], Awaitable[bytes]]) -> bytes:
        """Return the current content for `key`. On a miss, `load_content` gets the store's id."""
        revision = await self.read_revision(slug)
        # A digest, because a client chooses the length of `key`.
        entry_key = (revision, sha256(key.encode()).hexdigest())
        content = self.entries.get(entry_key)
        if content is None:
            content = await load_content(UUID(bytes=revision[0]))
        self.save_entry(entry_key, content)
        return content
