import { Button } from '../Button';

const SHARED_WIDTH = { flexGrow: 1, flexBasis: 120 };

/** @param {Parameters<typeof Button>[0]} props */
export const DialogButton = (props) => <Button {...props} style={SHARED_WIDTH} />;

/** @param {{ onPress: () => void }} props */
export const CancelButton = ({ onPress }) => <DialogButton label="Cancel" look="soft" onPress={onPress} />;
