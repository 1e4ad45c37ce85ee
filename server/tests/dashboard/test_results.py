from datetime import timedelta

import pytest
import time_machine

from formlane.core.clock import get_current_time
from formlane.forms.definitions import FieldDef, FieldType
from tests.support.api.records import act_on_record, get_ids, query_records, submit_record
from tests.support.api.widgets import get_dashboard, post_preview, save_widget
from tests.support.statements import capture_statements


def get_counts_by_value(result):
    return {group["value"]: group["count"] for group in result["groups"]}


def test_count_covers_only_the_records_that_the_viewer_may_read(owner, team):
    save_widget(owner, filter={"statuses": ["open"]})
    submit_record(owner, team.process)
    submit_record(team.submitter, team.process)
    act_on_record(team.manager, submit_record(team.submitter, team.process))

    counts = [get_dashboard(viewer)[0]["result"]["count"] for viewer in (team.manager, team.submitter)]

    assert counts == [2, 1]


def test_my_tasks_lists_the_viewers_tasks_by_due_date(team):
    first, second, approved = (submit_record(team.submitter, team.process, amount=800) for _ in range(3))
    act_on_record(team.manager, approved)

    result = post_preview(team.manager, type="myTasks").json

    assert get_ids(result["records"]) == get_ids([first, second])


@pytest.mark.parametrize(
    "grouping", [{"groupBy": "status"}, {"groupBy": "step"}, {"groupBy": "process"}, {"groupByField": "amount"}]
)
def test_filter_of_each_bar_selects_its_count(team, grouping):
    submit_record(team.submitter, team.process)
    for amount in [40, 800, 800]:
        act_on_record(team.manager, submit_record(team.submitter, team.process, amount=amount))

    groups = post_preview(team.manager, type="bar", processId=team.process.id, **grouping).json["groups"]

    assert sum(group["count"] for group in groups) == 4
    assert all(len(query_records(team.manager, **group["filter"])) == group["count"] for group in groups)


def test_multiple_choice_counts_a_record_for_each_option(factory, workspace, owner):
    field = FieldDef("trades", "Trades", FieldType.CHOICE, options=["Gas", "Water"], multiple=True)
    process = factory.create_process(workspace, [field], transitions=[])
    for trades in [["Gas", "Water"], ["Water"], []]:
        submit_record(owner, process, trades=trades)

    result = post_preview(owner, type="bar", processId=process.id, groupByField="trades").json

    assert get_counts_by_value(result) == {"Water": 2, "Gas": 1, None: 1}


def test_chart_reports_that_it_omits_groups(owner, team):
    for amount in range(9):
        submit_record(owner, team.process, amount=amount)

    result = post_preview(owner, type="bar", processId=team.process.id, groupByField="amount").json

    assert (len(result["groups"]), result["hasMoreGroups"], result["count"]) == (8, True, 9)


def test_step_time_averages_ended_and_open_entries(owner, team):
    start = get_current_time()
    with time_machine.travel(start, tick=False) as clock:
        record = submit_record(owner, team.process, amount=800)
        submit_record(owner, team.process)
        clock.shift(timedelta(hours=3))
        act_on_record(owner, record)
        clock.shift(timedelta(hours=2))

        groups = post_preview(owner, type="stepTime").json["groups"]

    assert [(group["value"], group["averageSeconds"], group["count"]) for group in groups] == [
        ("manager", 4 * 3600, 1),
        ("director", 2 * 3600, 1),
    ]


def test_count_widgets_share_one_statement(owner, team):
    for _ in range(5):
        save_widget(owner, processId=team.process.id)

    with capture_statements() as statements:
        get_dashboard(team.manager)

    assert len([statement for statement in statements if "FROM record" in statement]) == 1
