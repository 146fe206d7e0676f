import { Card } from "@/components/card";
import { Type } from "@/components/type";
import { ScreenFrame } from "@/screens/frame/screen-frame";

// The first five match the iOS privacy manifest in plugins/privacy-manifest.js.
const SECTIONS = {
  Location:
    "While you're online, your position sorts jobs by distance. With the app open it also tells dispatch, to about half a mile and for 15 minutes, which truck is nearest. From On my way until Delivered it is shared with dispatch and that job's customer, with the screen off too. Photos, problem reports and support calls carry the place where you made them.",
  "Contact info":
    "Your name, mobile, email and home postcode. A customer sees only your first name and your truck's plate, and your number if you call or text them.",
  "User content":
    "Your licence, ID and selfie, which only dispatch staff see, and the photos, quotes, reports and support requests that you send.",
  Identifiers:
    "Your account's id, your truck's plate, a token for job alerts on this phone, and a random key that shows that it has signed in before.",
  "Usage data":
    "When you're online, the steps that you tap, and when you open a call or text. We never hear a call or read a text.",
  "Who else sees it":
    "It is not sold, or used for advertising or tracking. Google draws the street map, so it learns which area you are looking at.",
  "Deleting it":
    "Deleting your account erases your documents and contact details. Job and pay records are kept, with your name and plate on past jobs, and whether you were suspended.",
};

export function PrivacyScreen() {
  return (
    <ScreenFrame back title="Privacy">
      <Type tone="soft">The app collects the following, linked to your account, to run your jobs.</Type>
      {Object.entries(SECTIONS).map(([title, text]) => (
        <Card key={title} title={title}>
          <Type tone="soft">{text}</Type>
        </Card>
      ))}
    </ScreenFrame>
  );
}
