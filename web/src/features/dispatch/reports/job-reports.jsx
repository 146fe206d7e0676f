import { describePoint } from "../components/describe-point";
import { PhotoGrid, PrivatePhoto } from "../components/private-photo";
import { ClockTime } from "../components/times";
import { ReportProblem, ReportResolution } from "./report-parts";

export function JobReports({ reports }) {
  return (
    <ul className="stack bare-list">
      {reports.map((report) => (
        <li key={report.id} className="panel stack">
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
        </li>
      ))}
    </ul>
  );
}
