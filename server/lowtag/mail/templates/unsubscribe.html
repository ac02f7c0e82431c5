{# A web page, in the layout of the email that links to it. #}
{% extends "base.html" %}
{% block heading %}
{{ {"form": "Stop alert emails?", "done": "Alert emails are off", "invalid": "This link doesn’t work"}[step] }}
{% endblock %}
{% block content %}
{% if step == "form" %}
<p style="margin:0 0 24px">You’ll keep your alerts, and push notifications will still arrive.</p>
<form method="post" style="margin:0">
  <button name="List-Unsubscribe" value="One-Click" style="width:100%;padding:14px 16px;border:0;border-radius:12px;background:#FF9500;color:#1A1A1A;font:inherit;font-size:17px;font-weight:700;cursor:pointer">Stop alert emails</button>
</form>
{% elif step == "done" %}
<p style="margin:0">You can turn them back on under Account in Lowtag.</p>
{% else %}
<p style="margin:0">Open the link in your latest alert email, or turn off email alerts under Account in Lowtag.</p>
{% endif %}
{% endblock %}
