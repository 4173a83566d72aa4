import { useQuery } from "@tanstack/react-query";
import { billing } from "../../services/billing";

/** A query for the plans on sale. Billing, not the connection state, decides whether it can answer. */
export const usePlans = () =>
  useQuery({ queryKey: ["plans"], queryFn: () => billing.getProducts(), networkMode: "always" });
