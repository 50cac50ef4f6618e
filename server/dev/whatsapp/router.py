from fastapi import APIRouter

from dev.whatsapp import controls, graph, seeding

PATH_PREFIX = "/dev/whatsapp"

router = APIRouter(prefix=PATH_PREFIX)
# The Graph API's paths start with a parameter, so they match last.
for child_router in (controls.router, seeding.router, graph.router):
    router.include_router(child_router)
