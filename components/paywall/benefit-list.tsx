import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";

const BENEFITS: { icon: IconName; title: string }[] = [
  { icon: "infinite", title: "Unlimited policies and questions" },
  { icon: "people", title: "Share with your household" },
  { icon: "notifications", title: "Every alert and reminder" },
  { icon: "trending-up", title: "Savings tracker" },
];

export function BenefitList(): ReactElement {
  return (
    <ListGroup>
      {BENEFITS.map(({ icon, title }) => (
        <ListRow
          key={title}
          title={title}
          leading={<Icon name={icon} size={22} color="accent" />}
        />
      ))}
    </ListGroup>
  );
}
