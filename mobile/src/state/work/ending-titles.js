const BY_DISPATCH = {
  cancelled: "Cancelled by dispatch",
  handedBack: "Taken back by dispatch",
  delivered: "Marked delivered by dispatch",
};
const BY_OPERATOR = { ...BY_DISPATCH, handedBack: "Job handed back", delivered: "Job delivered" };

/** The alert and the screen that it opens say the same. */
export function endingTitle({ outcome, endedBy }) {
  return (endedBy === "dispatch" ? BY_DISPATCH : BY_OPERATOR)[outcome];
}
