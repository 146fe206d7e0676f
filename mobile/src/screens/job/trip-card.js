import Flag from "lucide-react-native/icons/flag";
import Phone from "lucide-react-native/icons/phone";
import Route from "lucide-react-native/icons/route";
import User from "lucide-react-native/icons/user";
import Wallet from "lucide-react-native/icons/wallet";

import { formatPounds } from "@recovery/common/rules/money";
import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { Card } from "@/components/card";
import { DetailRow } from "@/components/detail-row";
import { describeTrip } from "@/screens/offer/offer-facts";

export function TripCard({ job }) {
  return (
    <Card title="Trip">
      <DetailRow icon={User} label="Customer" value={job.customerName} />
      <DetailRow icon={Phone} label="Phone" value={describePhoneNumber(job.customerPhone).display} />
      <DetailRow icon={Flag} label="Deliver to" value={job.destAddress} />
      <DetailRow icon={Route} label="Distance" value={describeTrip(job)} />
      <DetailRow icon={Wallet} label="You earn" value={formatPounds(job.earningsPence)} tone="good" />
    </Card>
  );
}
