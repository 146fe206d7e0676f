import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Flag from "lucide-react-native/icons/flag";
import Phone from "lucide-react-native/icons/phone";
import Route from "lucide-react-native/icons/route";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";

import { formatPounds } from "@recovery/common/rules/money";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";
import { describeRough } from "@recovery/common/rules/rough-places";
import { withTown } from "@recovery/common/rules/typed-text";

import { Card } from "@/components/card";
import { DetailRow } from "@/components/detail-row";
import { describeTrip } from "@/screens/offer/offer-facts";

export function TripCard({ job }) {
  const rough = describeRough(job.destRadiusMetres);
  const destination = job.destAddressStale
    ? `The new pin, near ${job.destTown}`
    : withTown(job.destAddress, job.destTown);
  return (
    <Card title="Trip">
      <DetailRow icon={User} label="Customer" value={job.customerName} />
      <DetailRow icon={Phone} label="Phone" value={describePhoneNumber(job.customerPhone).display} />
      <DetailRow icon={Flag} label="Deliver to" value={destination} />
      {rough ? <DetailRow icon={CircleDashed} label="Destination pin" value={rough} tone="warning" /> : null}
      <DetailRow icon={Route} label="Distance" value={describeTrip(job)} />
      <DetailRow icon={Wallet} label="You earn" value={formatPounds(job.earningsPence)} tone="good" />
    </Card>
  );
}
