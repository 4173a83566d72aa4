import { useQuery } from "@tanstack/react-query";
import { billing } from "../../services/billing";
import { inTime } from "./inTime";

/** A query for the plans on sale. Billing, not the connection state, decides whether it can answer. */
export const usePlans = () =>
  useQuery({ queryKey: ["plans"], queryFn: () => inTime(billing.getProducts()), networkMode: "always", retry: false });
