import { removeFavorites } from "../../state/saved/favoritesStore";
import FavoriteModal from "../measurements/FavoriteModal";
import DeleteModal from "./DeleteModal";

export default function FavoriteDialogs({ action, favorite, onDismiss }) {
  if (action === "edit") return <FavoriteModal place={favorite} onDismiss={onDismiss} />;
  return <DeleteModal items={[favorite]} remove={removeFavorites} onDismiss={onDismiss} />;
}
