from datetime import timedelta

import time_machine

from awning.core.clock import get_current_time


def travel_forward(**delay):
    return time_machine.travel(get_current_time() + timedelta(**delay))
