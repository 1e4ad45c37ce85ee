"""A published expense process with one member for each part in it."""

from dataclasses import dataclass

from formlane.access.rules import Scope
from formlane.processes.models import Process
from formlane.workspaces.models import Workspace
from tests.support.factory import Actor, Factory, build_expense_steps


@dataclass
class ExpenseTeam:
    factory: Factory
    workspace: Workspace
    process: Process
    # Creates, reads and edits own records.
    submitter: Actor
    # Reads and edits all records, and acts at the first step.
    manager: Actor
    # Reads own records, and acts on amounts above 500.
    director: Actor

    def add_member(self, **permission):
        """Add a member with a role of their own."""
        member = self.factory.create_member(self.workspace)
        self.factory.create_permission(member.role, self.process, **permission)
        return member


def create_expense_team(factory, workspace, **process_attributes):
    submitter, manager, director = (factory.create_member(workspace) for _ in range(3))
    steps = build_expense_steps(manager.role, director.role)
    process = factory.create_process(workspace, steps=steps, **process_attributes)
    factory.create_permission(submitter.role, process, create=True, read=Scope.OWN, edit=Scope.OWN)
    factory.create_permission(manager.role, process, read=Scope.ALL, edit=Scope.ALL, act=True)
    factory.create_permission(director.role, process, read=Scope.OWN, act=True)
    return ExpenseTeam(factory, workspace, process, submitter, manager, director)
