import { KeyRound } from "lucide-react";
import { useState } from "react";

import { ActionButton } from "../components/buttons";
import { ClockTime } from "../components/times";
import { issueResetCode } from "../queries/operators";

export function ResetCode({ operator }) {
  const [issued, setIssued] = useState(null);
  return (
    <>
      <p className="soft">
        The code opens their account, so ring the mobile above and read it out only there.
      </p>
      {issued && (
        <div className="panel" role="status">
          <p className="spoken-code">{issued.code}</p>
          <p className="muted">
            It works once, until <ClockTime at={issued.expiresAt} />, and won't be shown again.
          </p>
        </div>
      )}
      <div>
        <ActionButton icon={KeyRound} action={async () => setIssued(await issueResetCode(operator.id))}>
          Issue a reset code
        </ActionButton>
      </div>
    </>
  );
}
