from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from formlane.dashboard.definitions import Coverage, CoveragePeriod


def get_first_date(period: CoveragePeriod, today: date) -> date:
    match period:
        case CoveragePeriod.DAY:
            return today
        case CoveragePeriod.WEEK:
            return today - timedelta(days=today.weekday())
        case CoveragePeriod.MONTH:
            return today.replace(day=1)
        case CoveragePeriod.QUARTER:
            return today.replace(month=today.month - (today.month - 1) % 3, day=1)
        case CoveragePeriod.YEAR:
            return today.replace(month=1, day=1)


def get_period_start(coverage: Coverage, now: datetime) -> datetime:
    time_zone = ZoneInfo(coverage.time_zone)
    return datetime.combine(get_first_date(coverage.period, now.astimezone(time_zone).date()), time.min, time_zone)
