@import './theme.css';
@import './base.css';
@import './frame.css';
@import './buttons.css';
@import './fields.css';
@import './content.css';
@import './feedback.css';
