{% extends "base.html" %}
{% block preview %}{{ instruction }}{% endblock %}
{% block heading %}{{ heading }}{% endblock %}
{% block content %}
<p style="margin:0 0 24px">{{ instruction }}</p>
<p class="panel" style="margin:0 0 24px;padding:20px 0;border-radius:12px;background:#FFF5E6;font-size:34px;line-height:41px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
<p class="muted" style="margin:0;color:#666666;font-size:15px">It works once and expires in {{ lifetime_minutes }} minutes. Don’t share it with anyone.</p>
{% endblock %}
{% block footer %}Didn’t ask for a code? You can ignore this email. Nothing changes without it.{% endblock %}
