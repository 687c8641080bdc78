"""Logs each push to a list, shown at /dev/pushes, and then passes it on."""

from collections import deque
from dataclasses import dataclass
from typing import cast

from fastapi import APIRouter

from awning.features.inbox.push_sender import PushSegment, PushSender
from awning.routes.dependencies import AppServices

MAX_PUSH_COUNT = 200

router = APIRouter()


@dataclass(frozen=True)
class LoggedPush:
    segment: PushSegment
    title: str
    body: str


class LoggingPushSender:
    def __init__(self, delegate: PushSender) -> None:
        self.delegate = delegate
        self.pushes: deque[LoggedPush] = deque(maxlen=MAX_PUSH_COUNT)

    def send(self, segment: PushSegment, title: str, body: str) -> None:
        self.pushes.appendleft(LoggedPush(segment, title, body))
        self.delegate.send(segment, title, body)


@router.get("/pushes")
def list_pushes(services: AppServices) -> list[LoggedPush]:
    return list(cast(LoggingPushSender, services.push_sender).pushes)
