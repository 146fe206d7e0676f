import { PASSWORD_MIN_LENGTH } from "@recovery/common/rules/accounts";
import { formatUkDate } from "@recovery/common/rules/uk-time";
import { newStaffSchema } from "@recovery/common/schemas/accounts";
import { checkForm } from "@recovery/common/schemas/fields";
import { useQuery } from "@tanstack/react-query";
import { Plus } from "lucide-react";

import { TextField } from "@/components/ui/field";
import { Table, TwoLines } from "@/components/ui/table";

import { DialogButton } from "../components/buttons";
import { QueryResult } from "../components/query-result";
import { FormDialog } from "../forms/dialogs";
import { Screen } from "../layout/screen";
import { addStaff, removeStaff, staffQuery } from "../queries/staff";
import { useSessionStore } from "../state/session-store";

function columnsFor({ ownId, isLast }) {
  return [
    {
      heading: "Account",
      cell: ({ id, email, createdAt }) => (
        <TwoLines detail={`${id === ownId ? "You, added" : "Added"} ${formatUkDate(createdAt)}`}>
          <strong>{email}</strong>
        </TwoLines>
      ),
    },
    {
      heading: "Access",
      end: true,
      cell: (account) =>
        isLast ? (
          <span className="muted">The last account can't be removed</span>
        ) : (
          <DialogButton
            aria-label={`Remove ${account.email}`}
            dialog={(close) => (
              <RemoveDialog account={account} isOwn={account.id === ownId} onClose={close} />
            )}
          >
            Remove
          </DialogButton>
        ),
    },
  ];
}

export function StaffScreen() {
  const query = useQuery(staffQuery);
  const ownId = useSessionStore((session) => session.staff?.id);
  return (
    <Screen
      title="Staff"
      lead="Everyone here can see and do everything in the back office."
      actions={
        <DialogButton variant="primary" icon={Plus} dialog={(close) => <AddDialog onClose={close} />}>
          Add staff
        </DialogButton>
      }
    >
      <QueryResult query={query}>
        {({ staff }) => (
          <Table label="Staff" rows={staff} columns={columnsFor({ ownId, isLast: staff.length === 1 })} />
        )}
      </QueryResult>
    </Screen>
  );
}

function AddDialog({ onClose }) {
  return (
    <FormDialog
      title="Add staff"
      submitLabel="Add the account"
      done="Account added"
      initial={{ email: "", password: "" }}
      check={(values) => checkForm(newStaffSchema, values)}
      onSubmit={addStaff}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField label="Email" type="email" {...form.field("email")} />
          <TextField
            label="Password"
            type="password"
            autoComplete="new-password"
            hint={`At least ${PASSWORD_MIN_LENGTH} characters. No email is sent, so let them type it.`}
            {...form.field("password")}
          />
        </>
      )}
    </FormDialog>
  );
}

function RemoveDialog({ account, isOwn, onClose }) {
  return (
    <FormDialog
      title={`Remove ${account.email}`}
      submitLabel="Remove the account"
      variant="danger"
      done="Account removed"
      initial={{}}
      check={(data) => ({ data })}
      onSubmit={() => removeStaff(account.id)}
      onClose={onClose}
    >
      {() => (
        <p className="soft">
          {isOwn ? "This is your own account. You are" : "They are"} signed out at once. Past work stays under
          Staff actions.
        </p>
      )}
    </FormDialog>
  );
}
