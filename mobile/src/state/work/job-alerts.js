// The notifications for news from the server. They stay on the lock screen, so they hold no customer details.
import { describeVehicleElsewhere } from "@recovery/common/rules/custody";
import { describeEnding } from "@recovery/common/rules/job-statuses";
import { formatPounds } from "@recovery/common/rules/money";

const CHECK_JOB = "Open Recovery Driver to check the job.";
const CHECK_VEHICLE = "Open Recovery Driver to see what to do with the vehicle.";

const vehicleOf = (work, jobId) => work.custody.find((vehicle) => vehicle.jobId === jobId);

/** Dispatch's notes on the job and on any vehicle still held, each with its `jobId`. */
export function notesOf({ job, custody }) {
  const subjects = job ? [{ ...job, jobId: job.id }, ...custody] : custody;
  return subjects.flatMap(({ jobId, dispatchNotes = [] }) =>
    dispatchNotes.map((note) => ({ ...note, jobId })),
  );
}

function changeAlerts(before, after) {
  const titles = after.notices
    .filter((notice) => !before.notices.includes(notice))
    .map(({ message }) => message);
  const elsewhere = after.job?.vehicleElsewhere;
  if (elsewhere && elsewhere.state !== before.job?.vehicleElsewhere?.state) {
    titles.push(describeVehicleElsewhere(elsewhere));
  }
  const knownIds = notesOf(before).map(({ id }) => id);
  if (notesOf(after).some(({ id, acknowledgedAt }) => !acknowledgedAt && !knownIds.includes(id))) {
    titles.push("Note from dispatch");
  }
  return titles.map((title) => ({ title, body: CHECK_JOB }));
}

function custodyNews(old, { outcome, dropOff, nextTruck }) {
  if (!old) return "The vehicle is still on your truck";
  if (dropOff && dropOff !== old.dropOff) return "Dispatch has said where to leave the vehicle";
  if (outcome !== old.outcome) return describeEnding({ outcome, endedBy: "dispatch" }).title;
  if (nextTruck?.truckPlate === old.nextTruck?.truckPlate) return null;
  return nextTruck ? "Another truck is coming for the vehicle" : "The other truck is no longer coming";
}

function endingAlerts(before, after) {
  const { ending, job } = after;
  const ended = ending !== before.ending && ending?.endedBy === "dispatch" ? ending : null;
  const alerts = [];
  if (ended) {
    const next = vehicleOf(after, ended.jobId) ? ` ${CHECK_VEHICLE}` : "";
    alerts.push({ title: describeEnding(ended).title, body: `Job ${ended.reference} has ended.${next}` });
  }
  for (const vehicle of after.custody) {
    const title = vehicle.jobId !== ended?.jobId && custodyNews(vehicleOf(before, vehicle.jobId), vehicle);
    if (title) alerts.push({ title, body: `Job ${vehicle.reference}. ${CHECK_VEHICLE}` });
  }
  for (const { jobId, reference } of before.custody) {
    if (vehicleOf(after, jobId) || jobId === ended?.jobId) continue;
    alerts.push(
      jobId === job?.id
        ? { title: "The job is yours again", body: `Job ${reference}. ${CHECK_JOB}` }
        : {
            title: "The vehicle is recorded as off your truck",
            body: `Job ${reference}. If it isn't, call support.`,
          },
    );
  }
  return alerts;
}

/** A job that dispatch gave stops ringing once it has gone, or has been started on another phone. */
export function isRingSpent({ givenJobId }, { job }) {
  return Boolean(givenJobId) && !(job?.id === givenJobId && job.status === "accepted");
}

function newJobAlerts(before, { job }, acceptingId) {
  const knownIds = [before.job?.id, before.unsettled?.id, acceptingId];
  if (job?.status !== "accepted" || knownIds.includes(job.id)) return [];
  const title = job.type === "quote" ? "Your quote was accepted" : "You have a job";
  const body = `${job.make} ${job.model} to ${job.destTown}, ${formatPounds(job.earningsPence)}`;
  return [{ title, body, rings: true, givenJobId: job.id }];
}

/** `acceptingId` is the offer whose Accept is on its way, which is no news to the operator. */
export function alertsOfChange(before, after, acceptingId) {
  return [changeAlerts, endingAlerts, newJobAlerts].flatMap((find) => find(before, after, acceptingId));
}
