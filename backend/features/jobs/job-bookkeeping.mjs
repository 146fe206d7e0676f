import { JOB_FIELDS, TYPED_FIELDS } from "@recovery/common/rules/job-fields";
import { searchKeyOf } from "@recovery/common/rules/job-search";

/** The columns that follow from any change to a job's row: what was booked, what changed when, how to find it. */
export function bookkeepingFor(before, job, version) {
  const changed = Object.keys(job).filter((name) => job[name] !== before[name]);
  const versions = Object.fromEntries(changed.map((name) => [name, version]));
  const columns = { changedIn: JSON.stringify({ ...JSON.parse(before.changedIn), ...versions }) };

  const edited = changed.filter((name) => TYPED_FIELDS.includes(name));
  if (edited.length === 0) return columns;
  const replaced = Object.fromEntries(edited.map((name) => [name, before[name]]));
  return {
    ...columns,
    searchKey: searchKeyOf(job),
    booked: JSON.stringify({ ...replaced, ...JSON.parse(before.booked) }),
  };
}

export function hasChangedSince(job, version, columns) {
  const changedIn = JSON.parse(job.changedIn) ?? {};
  return columns.some((name) => changedIn[name] > version);
}

export function asBooked(job) {
  const first = { ...job, ...JSON.parse(job.booked) };
  return Object.fromEntries(
    TYPED_FIELDS.map((name) => [name, JOB_FIELDS[name].flag ? Boolean(first[name]) : first[name]]),
  );
}
