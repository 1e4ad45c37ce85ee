from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from formlane.dashboard.definitions import Coverage, CoveragePeriod
from formlane.dashboard.periods import get_period_start
from tests.support.api.records import delete_record, get_ids, post_query, query_records
from tests.support.api.widgets import get_dashboard, put_widget, save_widget
from tests.support.clock import advance_clock


def build_attributes(site, **coverage):
    defaults = {"processId": site.inspections.id, "period": "month", "timeZone": "Europe/Berlin"}
    return {"type": "coverage", "processId": site.assets.id, "coverage": defaults | coverage}


def compute_coverage(site, **coverage):
    save_widget(site.owner, **build_attributes(site, **coverage))
    return get_dashboard(site.inspector)[0]["result"]


def test_asset_with_two_inspections_is_covered_once(site):
    asset, *_ = [site.add_asset(tag) for tag in "ABC"]
    site.submit_inspection(asset)
    site.submit_inspection(asset)

    result = compute_coverage(site)

    assert (result["count"], result["totalCount"]) == (2, 3)


def test_filter_selects_the_missing_assets(site):
    site.submit_inspection(site.add_asset("A"))
    missing_asset = site.add_asset("B")

    records = query_records(site.inspector, **compute_coverage(site)["filter"])

    assert get_ids(records) == [missing_asset["id"]]


def test_inspection_of_an_earlier_period_covers_nothing(site):
    site.submit_inspection(site.add_asset())

    with advance_clock(timedelta(days=2)):
        assert compute_coverage(site, period="day")["count"] == 1


def test_deleted_inspection_covers_nothing(site):
    delete_record(site.owner, site.submit_inspection(site.add_asset()))

    assert compute_coverage(site)["count"] == 1


@pytest.mark.parametrize("permission", [{"read": "own"}, {"read": "all", "hiddenFieldKeys": ["asset"]}])
def test_widget_is_absent_for_a_viewer_who_cannot_see_every_reference(site, permission):
    save_widget(site.owner, **build_attributes(site))
    site.save_permission(site.inspector.role, site.inspections, **permission)

    assert get_dashboard(site.inspector) == []


def test_filter_over_a_hidden_reference_field_is_refused(site):
    record_filter = compute_coverage(site)["filter"]
    site.save_permission(site.inspector.role, site.inspections, read="all", hiddenFieldKeys=["asset"])

    assert post_query(site.inspector, filter=record_filter).status_code == 422


def test_process_without_a_reference_to_the_table_is_refused(site):
    assert "coverage.processId" in put_widget(site.owner, **build_attributes(site, processId=site.assets.id)).text


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        (CoveragePeriod.DAY, "2027-05-13T00:00:00+02:00"),
        (CoveragePeriod.WEEK, "2027-05-10T00:00:00+02:00"),
        (CoveragePeriod.MONTH, "2027-05-01T00:00:00+02:00"),
        (CoveragePeriod.QUARTER, "2027-04-01T00:00:00+02:00"),
        (CoveragePeriod.YEAR, "2027-01-01T00:00:00+01:00"),
    ],
)
def test_period_starts_at_local_midnight(period, expected):
    coverage = Coverage(uuid4(), period, "Europe/Berlin")

    assert get_period_start(coverage, datetime(2027, 5, 12, 23, tzinfo=UTC)).isoformat() == expected
