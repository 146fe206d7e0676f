import { PROBLEM_LABELS } from "@recovery/common/rules/job-steps";
import { labelOf } from "@recovery/common/rules/typed-text";
import { resolutionSchema } from "@recovery/common/schemas/dispatch-jobs";

import { TextField } from "@/components/ui/field";
import { Pill } from "@/components/ui/pill";
import { TwoLines } from "@/components/ui/table";

import { DialogButton } from "../components/buttons";
import { PhotoGrid, PrivatePhoto } from "../components/private-photo";
import { SteadyList } from "../components/steady-list";
import { ClockTime } from "../components/times";
import { FormDialog } from "../forms/dialogs";
import { checkTyped } from "../forms/typed-values";
import { doubtPayLine } from "../forms/unlikely-figures";
import { describePoint } from "../jobs/job-places";
import { AttachedPayLine, NO_PAY_LINE, PAY_LINE_READERS } from "../pay/pay-lines";
import { resolveReport } from "../queries/jobs";

export function JobReports({ reports }) {
  return (
    <SteadyList items={reports}>
      {(report) => (
        <div className="panel stack">
          <ReportProblem report={report} />
          {report.photoId && (
            <PhotoGrid>
              <PrivatePhoto mediaUrl={report.mediaUrl} label="Report photo" />
            </PhotoGrid>
          )}
          <div className="cluster" data-align="apart">
            <div className="muted">
              {report.operatorName} · <ClockTime at={report.createdAt} />
              {report.lat != null && <div>{describePoint(report)}</div>}
            </div>
            <ReportResolution report={report} />
          </div>
        </div>
      )}
    </SteadyList>
  );
}

export function ReportProblem({ report }) {
  return (
    <div className="two-lines">
      <div className="cluster">
        <strong>{labelOf(PROBLEM_LABELS, report.category)}</strong>
        {report.handBack && <Pill tone="warning">Handed back</Pill>}
        {report.photoId && <Pill>With a photo</Pill>}
      </div>
      {report.text && <p className="soft">{report.text}</p>}
    </div>
  );
}

export function ReportResolution({ report }) {
  if (!report.resolvedAt) {
    return (
      <DialogButton dialog={(close) => <ResolveDialog report={report} onClose={close} />}>
        Resolve
      </DialogButton>
    );
  }
  return (
    <TwoLines detail={report.resolutionNote}>
      <Pill tone="good">Resolved</Pill>
    </TwoLines>
  );
}

function ResolveDialog({ report, onClose }) {
  return (
    <FormDialog
      title={`Resolve the report on ${report.reference}`}
      submitLabel="Mark as resolved"
      done="Report resolved"
      initial={{ answer: "", note: "", ...NO_PAY_LINE }}
      check={(values) => checkTyped(resolutionSchema, values, PAY_LINE_READERS)}
      doubts={({ payLinePence }) => [doubtPayLine(payLinePence)]}
      onSubmit={(resolution) => resolveReport(report.id, resolution)}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            label={`Answer to ${report.operatorName} (optional)`}
            hint="It goes to their phone as a note."
            {...form.field("answer")}
          />
          <TextField
            label="What was done (optional)"
            hint="Only staff see this."
            multiline
            rows={3}
            {...form.field("note")}
          />
          <AttachedPayLine form={form} operatorName={report.operatorName} />
        </>
      )}
    </FormDialog>
  );
}
