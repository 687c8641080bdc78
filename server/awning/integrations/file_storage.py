from pathlib import Path

import aiofiles


class FileStorage:
    """Stores files in one directory. Callers generate each `file_name`; it never comes from a request."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    async def save_file(self, file_name: str, content: bytes) -> None:
        async with aiofiles.open(self.directory / file_name, "wb") as file:
            await file.write(content)

    def delete_file(self, file_name: str) -> None:
        (self.directory / file_name).unlink(missing_ok=True)
