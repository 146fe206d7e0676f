// Every icon, under jest. They are decoration with no name, and drawing them took a tenth of the run.
export default function Icon() {
  return null;
}
