// The page around the phone frame, with the controls of its stand-ins.
export {};
