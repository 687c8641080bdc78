from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from awning.main import create_app
from dev.agent_simulator import STEP_SECONDS, AgentSimulator
from dev.demo import accounts
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from dev.stand_ins import apple, gateway, mailer, push_sender

# The browser preview is served from another port of this computer. Other sites must not read sign-in codes.
LOCAL_ORIGIN_PATTERN = r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?"


def create_dev_app() -> FastAPI:
    app = create_app(create_dev_services(load_dev_settings()))
    for router in (accounts.router, apple.router, gateway.router, mailer.router, push_sender.router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.state.scheduler.add_job(AgentSimulator(app.state.services).move_agents, "interval", seconds=STEP_SECONDS)
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=LOCAL_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    return app
